// Makes the browser's Back work as Android's does, and every load start at the Report screen.
// The router's own use of the history gets past a screen that asks before closing, and on a busy
// machine takes its own late `popstate` for the user's. So it is kept away from the history, where
// the app holds two entries: it lives on the upper one, and a visit to the lower one means Back.
// This runs before the router is loaded, which reads the address at once.
import type { BackTarget } from './contracts';

const go = history.go.bind(history);

if (history.state !== 'upper') {
  history.replaceState('lower', '', '/');
  history.pushState('upper', '', '/');
}
history.pushState = history.replaceState = () => undefined;
history.go = () => dispatchEvent(new PopStateEvent('popstate'));

let target: BackTarget | undefined;

export function connectBackButton(router: BackTarget): void {
  target = router;
}

addEventListener('popstate', (event) => {
  if (!event.isTrusted) return;
  event.stopImmediatePropagation();
  if (event.state !== 'lower') return;
  if (!target?.canGoBack()) return go(-1);
  go(1);
  target.back();
});
