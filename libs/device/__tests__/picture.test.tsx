import { Platform } from 'react-native';
import { CameraView } from 'expo-camera';

import { device } from '@/test-kit/phone/device';

import { loadPicture, pictureOf } from '../picture';

const takePicture = async () => pictureOf(await new CameraView({}).takePictureAsync({}));

test('a stored photo is cut at full size, shrunk and saved, and no bitmap is left', async () => {
  const shot = await takePicture();
  const uri = await shot.saveJpeg(shot, 0.9).finally(shot.release);

  const picture = await loadPicture(uri);
  const part = await picture.cut(90, { x: 0, y: 0.25, width: 1, height: 0.5 });
  picture.release();
  expect(part).toMatchObject({ width: 4032, height: 1512 });

  await part.saveJpeg({ width: 1600, height: 600 }, 0.7).finally(part.release);
  const halfway = Platform.OS === 'android' ? [{ width: 3200, height: 1200 }] : [];
  expect(device.encodings.at(-1).resizes).toEqual([...halfway, { width: 1600, height: 600 }]);
  expect(device.heldBitmaps.size).toBe(0);
});

test('at every angle, a part at an edge or past it is one that the platform accepts', async () => {
  const picture = await takePicture();
  const parts = [
    { x: 0, y: 0, width: 1, height: 1 },
    { x: -0.1, y: 0.7, width: 1.2, height: 0.4 },
    { x: 0.9999, y: 0, width: 0.0001, height: 0.0001 },
    { x: 0.31, y: 0.17, width: 0.69, height: 0.83 },
  ];
  for (let degrees = -180; degrees <= 360; degrees += 7.5) {
    for (const part of parts) {
      const cut = await picture.cut(degrees, part);
      expect(Math.min(cut.width, cut.height)).toBeGreaterThan(0);
      cut.release();
    }
  }
  expect(device.heldBitmaps.size).toBe(1);
});

test('an empty part and a missing file fail, and hold no bitmap', async () => {
  const picture = await takePicture();
  await expect(picture.cut(0, { x: 1, y: 0, width: 1, height: 1 })).rejects.toThrow('Nothing');
  await expect(picture.cut(NaN, { x: 0, y: 0, width: 1, height: 1 })).rejects.toThrow('Nothing');
  picture.release();
  await expect(loadPicture(`file://${device.container}/gone.jpg`)).rejects.toThrow('ENOENT');
  expect(device.heldBitmaps.size).toBe(0);
});
