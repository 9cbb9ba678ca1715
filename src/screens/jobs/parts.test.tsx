import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  enterText,
  pressButton,
  pressControl,
  scanBarcode,
  waitUntilHidden,
} from '../../../dev/testing/renderApp';
import { renderCallDetail } from '../../../dev/testing/renderCallDetail';

async function openPartSheet() {
  const renderedCall = await renderCallDetail();
  const catalogPartId = randomUUID();
  await renderedCall.shop.dispatcher.applyOperation('saveCatalogPart', {
    id: catalogPartId,
    partNumber: 'HF-46',
    name: 'Hydraulic oil',
    barcode: '0123456789',
    unit: 'gal',
    isFluid: true,
  });
  await renderedCall.phone.syncRecords();
  await pressButton('Parts');
  return { ...renderedCall, catalogPartId };
}

async function savePart() {
  await pressButton('Save part');
  await screen.findByText('Part added');
}

test('saves a free-text part with a decimal comma in its quantity', async () => {
  const { syncCall } = await openPartSheet();

  await enterText('Part or fluid', 'Coolant');
  await enterText('Quantity', '1,5');
  await pressControl('radio', 'L');
  await savePart();

  expect((await syncCall()).parts).toMatchObject([
    { name: 'Coolant', quantity: 1.5, unit: 'L', catalogPartId: null },
  ]);
});

test('uses a suggested catalog part in its own unit', async () => {
  const { syncCall, catalogPartId } = await openPartSheet();

  await enterText('Part or fluid', 'hf-4');
  await pressButton('Hydraulic oil');
  await savePart();

  expect((await syncCall()).parts).toMatchObject([{ catalogPartId, unit: 'gal', isFluid: true }]);
});

test('finds a catalog part by its barcode', async () => {
  const { syncCall, catalogPartId } = await openPartSheet();

  await pressButton('Scan part');
  await scanBarcode('0123456789');
  await savePart();

  expect((await syncCall()).parts).toMatchObject([{ catalogPartId }]);
});

test('asks for the name of a scanned part that is not in the catalog', async () => {
  await openPartSheet();

  await pressButton('Scan part');
  await scanBarcode('X-9');

  expect(await screen.findByText('X-9 is not in the catalog. Enter its name.')).toBeOnTheScreen();
});

test('unlinks a catalog part when its name is edited', async () => {
  const { syncCall } = await openPartSheet();
  await enterText('Part or fluid', 'oil');
  await pressButton('Hydraulic oil');

  await enterText('Part or fluid', 'Hose clamp');
  await savePart();

  expect((await syncCall()).parts).toMatchObject([
    { name: 'Hose clamp', partNumber: '', unit: 'ea', catalogPartId: null },
  ]);
});

test('saves one part when Save is tapped twice', async () => {
  const { syncCall } = await openPartSheet();
  await enterText('Part or fluid', 'Hose clamp');
  const saveButton = screen.getByRole('button', { name: 'Save part' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitUntilHidden('Save part');
  expect((await syncCall()).parts).toHaveLength(1);
});

test('keeps the entry and says so when storage rejects the save', async () => {
  const { phone } = await openPartSheet();
  await enterText('Part or fluid', 'Hose clamp');
  phone.device.storage.beforeWrite = () => Promise.reject(new Error('disk full'));

  await pressButton('Save part');

  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText('Part or fluid')).toHaveDisplayValue('Hose clamp');
});

test('removes a part after confirmation', async () => {
  const { syncCall } = await openPartSheet();
  await enterText('Part or fluid', 'Hose clamp');
  await savePart();
  await pressButton('Parts');

  await pressButton('Remove Hose clamp');
  await pressButton('Remove');

  await screen.findByText('Part removed');
  expect((await syncCall()).parts).toEqual([]);
});

describe('a part and a photo added offline', () => {
  async function addOfflineEntries() {
    const renderedCall = await openPartSheet();
    await renderedCall.phone.disconnectNetwork();
    await enterText('Part or fluid', 'Hose clamp');
    await savePart();
    await pressButton('Photos');
    await screen.findByLabelText('Photo 1: Pending');
    return renderedCall;
  }

  test('show as pending', async () => {
    await addOfflineEntries();

    await pressButton('Back');

    expect(await screen.findByLabelText('Parts, 1 · pending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos, 1 · pending')).toBeOnTheScreen();
  });

  test('sync after reconnecting', async () => {
    const { phone, fetchCall } = await addOfflineEntries();

    await phone.connectNetwork();

    await screen.findByLabelText('Photo 1: Uploaded');
    expect(await fetchCall()).toMatchObject({
      parts: [{ name: 'Hose clamp' }],
      photos: [{ isDamage: false }],
    });
  });
});
