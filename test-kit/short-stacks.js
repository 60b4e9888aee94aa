// In development React takes a stack trace for every element, and Jest makes each 100 frames deep.
Error.stackTraceLimit = 10;
