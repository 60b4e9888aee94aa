// A reload starts at the Report screen, as a phone does. That screen reopens any draft.
history.replaceState(null, '', '/');

export {};
