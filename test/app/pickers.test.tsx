import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { TimeField } from '@/components/availability/time-field';
import { pickDocument } from '@/lib/document-picker';
import { deleteTemporaryFile } from '@/lib/temporary-file';

jest.mock('expo-document-picker');
jest.mock('../../src/lib/temporary-file');
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/converted.${format}` });
  const renderAsync = async () => ({ width: 2000, height: 1500, saveAsync });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ renderAsync }) },
  };
});

function setPickedFile(name: string, mimeType: string) {
  const file = { uri: 'file:///cache/picked', name };
  getDocumentAsync.mockResolvedValue({ assets: [{ ...file, mimeType, size: 1000 }] });
  return file;
}

/** Reports a time that is `offsetMs` later than the one that the platform's picker was given. */
async function movePicker(offsetMs: number) {
  const control = await screen.findByLabelText(/^From/);
  if (Platform.OS === 'ios') {
    fireEvent(control, 'change', { nativeEvent: { timestamp: control.props.date + offsetMs } });
    return;
  }
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ value, onValueChange }) =>
      onValueChange({}, new Date(value.getTime() + offsetMs)),
    );
  fireEvent.press(control);
}

test('a HEIC document is converted to JPEG, and the picked copy is deleted', async () => {
  const pickedFile = setPickedFile('IMG_0042.HEIC', 'image/heic');
  expect(await pickDocument()).toEqual({
    uri: 'file:///cache/converted.jpeg',
    name: 'IMG_0042.jpeg',
  });
  expect(deleteTemporaryFile).toHaveBeenCalledWith(pickedFile);
});

test('a PDF document is left as it is', async () => {
  const pickedFile = setPickedFile('licence.pdf', 'application/pdf');
  expect(await pickDocument()).toEqual(pickedFile);
});

test('the native time picker reports minutes after midnight', async () => {
  const onChange = jest.fn();
  render(<TimeField label="From" value={600} onChange={onChange} />);
  await movePicker(70 * 60_000);
  expect(onChange).toHaveBeenCalledWith(670);
});
