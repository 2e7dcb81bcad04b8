import { TextDecoder } from 'node:util';

import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';

import { createImageScene } from '@/core/scene/image-scene';

import { createNodeRasterizer, loadNodeSkia } from '../../../../dev/harness/create-node-rasterizer';
import { getRgbaImageInfo } from './render-tasks';
import { createSceneView } from './scene-view';

jest.mock('sharp', () => jest.fn());
jest.mock('@shopify/react-native-skia', () => ({ Skia: {}, SkiaPictureView: 'SkiaPictureView' }));

const SIZE = { width: 2, height: 1 };

function getPicture(): SkPicture {
  return screen.UNSAFE_root.find(({ props }) => props.picture).props.picture;
}

function readViewPixels(): number[] {
  const canvas = Skia.Surface.Make(SIZE.width, SIZE.height)!.getCanvas();
  canvas.drawPicture(getPicture());
  return [...canvas.readPixels(0, 0, getRgbaImageInfo(SIZE))!];
}

test('shows the scene at its layout size, also after the image is disposed', async () => {
  // CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
  Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });
  const { skia, typefaces } = await loadNodeSkia();
  Object.assign(Skia, skia);
  const SceneView = createSceneView(async () => typefaces);
  const data = Uint8Array.of(255, 0, 0, 255, 0, 0, 255, 255);
  const image = await (await createNodeRasterizer()).createImage({ ...SIZE, data });
  const scene = createImageScene({ width: 200, height: 100 });

  render(<SceneView scene={scene} size={SIZE} getImage={() => image} />);
  await act(async () => undefined);
  image.dispose();
  expect(readViewPixels()).toEqual([...data]);

  const disposePicture = jest.spyOn(getPicture(), 'dispose');
  screen.rerender(<SceneView scene={scene} size={SIZE} getImage={() => undefined} />);
  expect(readViewPixels()).toEqual([0, 0, 0, 255, 0, 0, 0, 255]);
  expect(disposePicture).toHaveBeenCalledTimes(1);
});
