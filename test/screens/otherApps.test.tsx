import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  shareAsync,
} from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { AppServicesContext } from '@/context/services';
import { useInviteLink } from '@/hooks/groups/useInviteLinks';
import { phoneDocuments } from '@/native/documents';
import { expectText, press, renderApp, setAppState } from '../support/renderApp';

const SHARED_FILE = Platform.OS === 'android' ? 'content://files/1' : 'file:///group/bill.pdf';

test('a shared link that starts the app joins the chosen chat’s draft, and is not visited', async () => {
  getSharedPayloads.mockReturnValueOnce([{ shareType: 'url', value: 'https://example.com/menu' }]);
  await renderApp({ opensOn: 'Send to a chat' });
  await press(/Ali \(sample\)/);
  expect((await screen.findByLabelText('Message')).props.value).toMatch(
    /.\nhttps:\/\/example.com\/menu$/,
  );
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('a file shared with the running app outlives the share, and is sent from the preview', async () => {
  const { member, errors } = await renderApp();
  const file = new File(Paths.cache, 'bill.pdf');
  file.write('a page');
  const payload = { shareType: 'file', value: SHARED_FILE, mimeType: 'application/pdf' };
  getSharedPayloads.mockReturnValueOnce([payload]);
  getResolvedSharedPayloadsAsync.mockResolvedValueOnce([
    { ...payload, contentUri: file.uri.replace('file:///', 'file:/'), originalName: 'bill.pdf' },
  ]);
  clearSharedPayloads.mockImplementationOnce(() => file.delete());
  await setAppState('active');

  await expectText('Files to send: 1');
  await press(/Ali \(sample\)/);
  await screen.findByRole('heading', { name: 'Preview' });
  await press('Send');
  await waitFor(() =>
    expect(member.chats.store.getState().outbox.at(-1).content).toMatchObject({
      kind: 'document',
      name: 'bill.pdf',
      sizeBytes: 6,
    }),
  );
  expect([file.exists, errors]).toEqual([false, []]);
});

test('a share that cannot be read says so', async () => {
  getSharedPayloads.mockReturnValueOnce([{ shareType: 'file', value: SHARED_FILE }]);
  getResolvedSharedPayloadsAsync.mockRejectedValueOnce(new Error('Permission denied'));
  await renderApp();
  await expectText('This file is no longer on the phone.');
});

test('a photo taken while the app was closed behind the camera is offered again', async () => {
  const photo = { type: 'image', uri: 'file:///photo.jpg', width: 4, height: 3 };
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [photo] });
  await renderApp({ opensOn: 'Send to a chat' });
  await expectText('Files to send: 1');
});

test('a statement goes to the share sheet under its own name, and replaces the one before', async () => {
  const lastShared = () => new File(shareAsync.mock.lastCall[0]);
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValueOnce({ uri: printed.uri });
  await phoneDocuments.shareAsPdf('<p>كشف', 'March.pdf');
  const pdf = lastShared();
  expect([pdf.name, await pdf.text(), printed.exists]).toEqual(['March.pdf', '%PDF', false]);

  await phoneDocuments.shareAsFile('كشف', 'March.csv');
  expect([lastShared().name, await lastShared().text(), pdf.exists]).toEqual([
    'March.csv',
    'كشف',
    false,
  ]);
});

test('a poster is printed from its bytes, and closing the dialog is no error', async () => {
  const poster = new File(Paths.cache, 'poster.png');
  poster.write('PNG');
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await phoneDocuments.printPicture(poster.uri);
  expect(printAsync.mock.lastCall[0].html).toContain('src="data:image/png;base64,UE5H"');
});

test('with the operator’s site, an invite is an https link that opens its preview', async () => {
  const [code, linksUrl] = ['0123456789abcdef01234567', 'https://links.example.iq'];
  const wrapper = (props) => <AppServicesContext value={{ device: { linksUrl } }} {...props} />;
  const link = renderHook(() => useInviteLink(code), { wrapper }).result.current;
  expect(link).toBe(`https://links.example.iq/join/?invite=${code}`);

  Linking.getInitialURL.mockResolvedValueOnce(link);
  const { functions, member } = await renderApp({ opensOn: 'Invitation' });
  act(() => member.connection.store.setState({ status: 'online' }));
  await waitFor(() => expect(JSON.stringify(functions.mock.calls)).toContain(code));
});
