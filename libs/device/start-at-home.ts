// Phones do this in app/+native-intent.ts.
export {};
