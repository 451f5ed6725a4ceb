import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { refuse, succeed } from '@domain/result';
import { dragSheet, expectText, press, readyToPay, renderApp, type } from '../support/renderApp';

/** Opens the saved chat, with a card from the other person at its end. */
async function receiving(contentFor, answers) {
  const app = await renderApp({ answers });
  const { chats, userId } = app.member;
  readyToPay(app.member);
  await press(/Ali \(sample\)/);
  await expectText('هلو زينب');
  const [[chatId, history]] = Object.entries(chats.store.getState().histories);
  const theirs = history.messages.findLast(({ senderId }) => senderId !== userId);
  const content = contentFor({ chatId, userId, peerId: theirs.senderId });
  const messages = [{ ...theirs, id: 'card', content, createdAt: Date.now() }];
  act(() => chats.store.setState({ histories: { [chatId]: { ...history, messages } } }));
  return app;
}

const requestOf =
  (amountIqd) =>
  ({ chatId, userId, peerId }) => {
    const shares = [{ userId, amountIqd, state: 'due' }];
    return {
      kind: 'bill',
      bill: { id: 'card', chatId, organiserId: peerId, note: 'Lunch', shares, isClosed: false },
    };
  };

test('a request whose payment gets no reply is checked, not paid again', async () => {
  const { functions } = await receiving(requestOf(2000));
  await press('Pay');
  await press('Confirm');
  await type('PIN', '٤٨٢٩١٣');
  await expectText(/Do not send it again/);
  const payments = functions.mock.calls.filter(([{ action }]) => action === 'wallet.payBill');
  expect(payments).toMatchObject([[{ input: { billId: 'card', amountIqd: 2000, pin: '482913' } }]]);
});

test('a request that the wallet cannot cover says so before the PIN', async () => {
  await receiving(requestOf(6000));
  await press('Pay');
  await expectText('Insufficient balance');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('during the operator’s pause a request says why it cannot be paid', async () => {
  const { member } = await receiving(requestOf(2000));
  act(() => member.wallet.store.setState({ isPaused: true }));
  await press('Pay');
  await expectText(/has paused payments/);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a held card can be answered but not forwarded', async () => {
  await receiving(() => ({ kind: 'payment', amountIqd: 2000, text: 'Taxi', state: 'paid' }));
  fireEvent(await screen.findByText('Taxi'), 'longPress');
  expect(await screen.findByRole('button', { name: 'Reply' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Forward' })).toBeNull();
});

test('an Eidiya stays sealed until the server has paid it', async () => {
  const answers = {};
  const eidiya = { kind: 'eidiya', shareIqd: 5000, shareCount: 1, openerIds: [], text: '' };
  const { errors } = await receiving(() => eidiya, answers);
  await press('Open');
  await press('Open the envelope');
  expect(screen.queryByText(/is in your wallet/)).toBeNull();

  answers['wallet.openEidiya'] = succeed({});
  await press('Try again');
  await expectText(/5,000\sIQD is in your wallet/);
  expect(errors).toEqual([]);
});

test('a payment’s field rises above the keyboard, and its sheet stays while it is in flight', async () => {
  const { functions, member } = await renderApp();
  readyToPay(member);
  await press(/Wallet/, 'tab');
  await press(/Send/);
  await press(/@sample_ali/);
  await type('Amount', '2k');
  // The preset's ScrollView has no inner view.
  screen.UNSAFE_getAllByType(ScrollView).at(-1).props.innerViewRef.current = {};
  const field = { measureLayout: (_, found) => found(0, 140) };
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 280 } }));
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  focused.mockRestore();
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 100 });

  await press('Continue');
  await press('Confirm');
  const sheet = screen.UNSAFE_getByType(Modal);
  expect(screen.getByLabelText('PIN')).toHaveProp('autoFocus', Platform.OS === 'ios');
  fireEvent(sheet, 'show');
  expect(screen.getByLabelText('PIN')).toHaveProp('autoFocus', true);

  let reply;
  const otherwise = functions.getMockImplementation();
  functions.mockImplementation((request) =>
    request.action === 'wallet.transfer'
      ? new Promise((resolve) => (reply = resolve))
      : otherwise(request),
  );
  await type('PIN', '000000');
  await waitFor(() => expect(reply).toBeDefined());
  fireEvent(sheet, 'requestClose');
  dragSheet(200);
  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
  const result = refuse('pin-wrong', { triesLeft: 4 });
  await act(async () => reply({ data: { result, serverNow: Date.now() } }));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled());
  fireEvent(sheet, 'requestClose');
  expect(screen.queryByLabelText('PIN')).toBeNull();
});

test('someone who was removed from the chat is not offered its Eidiya', async () => {
  const eidiya = { kind: 'eidiya', shareIqd: 5000, shareCount: 1, openerIds: [], text: '' };
  const { store } = (await receiving(() => eidiya)).member.chats;
  await screen.findByRole('button', { name: 'Open' });
  const [chatId] = Object.keys(store.getState().histories);
  act(() =>
    store.setState(({ summaries }) => ({
      summaries: { [chatId]: { ...summaries[chatId], ended: 'removed' } },
    })),
  );
  await expectText(/those who have been in the chat/);
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});
