import sharp from 'sharp';

import { planCut } from '../cut-plan';

const PICTURE = { width: 300, height: 400 };

/** Red grows to the right and green downwards, so a pixel's colour says where it came from. */
function gradient() {
  const { width, height } = PICTURE;
  const data = Buffer.alloc(width * height * 3, 255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set([x * 0.8, y * 0.6], (y * width + x) * 3);
  }
  return { data, info: { width, height, channels: 3 } };
}

const edit = ({ data, info }, step) =>
  step(sharp(data, { raw: info }))
    .raw()
    .toBuffer({ resolveWithObject: true });
const extract = (image, { x, y, width, height }) =>
  edit(image, (it) => it.extract({ left: x, top: y, width, height }));
const rotate = (image, degrees) => edit(image, (it) => it.rotate(degrees));

function colourAt({ data, info }, x, y) {
  const at = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 3;
  return [...data.subarray(at, at + 3)];
}

test.each([
  [0, { x: 0.2, y: 0.1, width: 0.5, height: 0.3 }],
  [7, { x: 0.3, y: 0.55, width: 0.4, height: 0.3 }],
  [-33, { x: 0.25, y: 0.2, width: 0.3, height: 0.6 }],
  [90, { x: 0.5, y: 0, width: 0.5, height: 1 }],
  [184, { x: 0, y: 0, width: 1, height: 0.5 }],
  [45, { x: 0, y: 0, width: 0.4, height: 0.4 }],
  [275, { x: 0, y: 0, width: 1, height: 1 }],
])('turning only a region by %d° gives what turning everything gives', async (degrees, part) => {
  const plan = planCut(PICTURE, degrees, part);
  const turnedRegion = await rotate(await extract(gradient(), plan.region), degrees);
  const cut = await extract(turnedRegion, plan.partIn(turnedRegion.info));
  const whole = await rotate(gradient(), degrees);

  expect(Math.abs(cut.info.width - part.width * whole.info.width)).toBeLessThan(2);
  expect(Math.abs(cut.info.height - part.height * whole.info.height)).toBeLessThan(2);
  for (const x of [0.15, 0.5, 0.85]) {
    for (const y of [0.2, 0.6, 0.85]) {
      const expected = colourAt(whole, part.x + x * part.width, part.y + y * part.height);
      const gaps = colourAt(cut, x, y).map((value, channel) => Math.abs(value - expected[channel]));
      expect(Math.max(...gaps)).toBeLessThanOrEqual(3);
    }
  }
});

test('a small part needs only a small region turned', () => {
  const { region } = planCut(PICTURE, 5, { x: 0.4, y: 0.3, width: 0.2, height: 0.4 });
  expect(region.width * region.height).toBeLessThan(0.15 * PICTURE.width * PICTURE.height);
});
