import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { chooseLicencePhoto } from '@/services/licencePhoto';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const resize = jest.fn();
const renderAsync = jest.fn();
const picked = (width, height) => ({
  canceled: false,
  assets: [{ uri: 'file:///IMG_1.heic', width, height }],
});

beforeEach(() => {
  jest.resetAllMocks();
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync });
  renderAsync.mockResolvedValue({
    saveAsync: async ({ format }) => ({ uri: `file:///1.${format}` }),
  });
});

test.each([
  [4032, 3024, [[{ width: 2000 }]]],
  [3024, 4032, [[{ height: 2000 }]]],
  [1200, 900, []],
])('a %i by %i camera photo becomes a JPEG of at most 2000', async (width, height, resizes) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(picked(width, height));
  expect(await chooseLicencePhoto('camera')).toEqual({
    file: { uri: 'file:///1.jpeg', name: 'licence.jpg', type: 'image/jpeg' },
  });
  expect(resize.mock.calls).toEqual(resizes);
});

test('a refused camera is not opened', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await chooseLicencePhoto('camera')).toEqual({ problem: 'cameraRefused' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a refusal that comes as the camera opens is not blamed on the photo', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await chooseLicencePhoto('camera')).toEqual({ problem: 'cameraRefused' });
});

test('the gallery asks for no permission, and leaving it is no problem', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseLicencePhoto('gallery')).toEqual({});
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a file that the phone cannot decode is reported', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(0, 0));
  renderAsync.mockRejectedValue(new Error('Could not load the image'));
  expect(await chooseLicencePhoto('gallery')).toEqual({ problem: 'unreadable' });
});
