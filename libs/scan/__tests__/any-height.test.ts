import { takingAnyHeight } from '../any-height';

test('a recogniser that is not the expected model is refused, not edited blindly', () => {
  expect(() => takingAnyHeight(new Uint8Array(1_000))).toThrow('not the model');
});
