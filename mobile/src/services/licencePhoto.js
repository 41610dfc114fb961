import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { assertWholePhoto } from './wholePhoto';

// Keeps a licence's small print readable in an upload that a weak signal can carry.
const LONGEST_SIDE = 2000;
const JPEG_QUALITY = 0.8;
const PHOTOS_ONLY = { mediaTypes: ['images'] };

async function toSmallJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: saved.uri, name: 'licence.jpg', type: 'image/jpeg' };
}

/**
 * `source` is camera or gallery. Gives `{file}` to upload, `{}` when cancelled, or `{problem}`:
 * cameraRefused or unreadable. The system's gallery picker needs no permission.
 */
export async function chooseLicencePhoto(source) {
  const fromCamera = source === 'camera';
  if (fromCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { problem: 'cameraRefused' };
  }
  const launch = fromCamera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const { canceled, assets } = await launch(PHOTOS_ONLY);
    if (canceled) return {};
    await assertWholePhoto(assets[0]);
    return { file: await toSmallJpeg(assets[0]) };
  } catch (error) {
    // Before Android 10 the camera also asks for storage, as it opens.
    const refused = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    return { problem: refused ? 'cameraRefused' : 'unreadable' };
  }
}
