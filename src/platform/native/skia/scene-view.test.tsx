import { act, render, screen } from '@testing-library/react-native';

import { createSceneView } from './scene-view';
import type { Typefaces } from './types';

const mockCanvas = { scale: jest.fn(), drawColor: jest.fn() };

// The pixels of drawScene are tested on CanvasKit in rasterizer.test.ts.
jest.mock('@shopify/react-native-skia', () => ({
  SkiaPictureView: 'SkiaPictureView',
  Skia: {
    Color: jest.fn(),
    XYWHRect: jest.fn(),
    PictureRecorder: () => ({
      beginRecording: () => mockCanvas,
      finishRecordingAsPicture: () => ({ dispose: jest.fn() }),
      dispose: jest.fn(),
    }),
  },
}));

const getPicture = () => screen.UNSAFE_root.find(({ props }) => !!props.picture).props.picture;

test('scales the scene to its layout size, and disposes each picture that it replaces', async () => {
  const SceneView = createSceneView(async () => ({}) as Typefaces);
  const props = { size: { width: 50, height: 25 }, getImage: () => undefined };
  const scene = { width: 200, height: 100, layers: [] };
  render(<SceneView {...props} scene={scene} />);
  await act(async () => undefined);
  expect(mockCanvas.scale).toHaveBeenCalledWith(0.25, 0.25);

  const firstPicture = getPicture();
  screen.rerender(<SceneView {...props} scene={{ ...scene }} />);
  const secondPicture = getPicture();
  expect(firstPicture.dispose).toHaveBeenCalledTimes(1);
  expect(secondPicture.dispose).not.toHaveBeenCalled();
  screen.unmount();
  expect(secondPicture.dispose).toHaveBeenCalledTimes(1);
});
