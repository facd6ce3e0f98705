import {
  type PinBoard,
  pinsApi,
  type PinSummary,
  type SavedPin,
} from '../../api/generated/pinsApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteArgument,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const PIN_NOTE_DRAFT_KEY = 'pinNote';

/** `preview` is shown until the server answers. It is not sent. */
type SavePinArgument = WriteArgument<typeof pinsApi.endpoints.savePin> & {
  preview: PinSummary;
};

function removePin(board: PinBoard, pinId: string): void {
  board.items = board.items.filter(pin => pin.id !== pinId);
  board.totalCount = board.items.length;
}

export const savePinWrite: WriteDefinition<SavePinArgument, SavedPin> = {
  ...defineWrite(pinsApi.endpoints.savePin),
  getPatches: ({ pinId, preview }, result) => [
    patchQuery(pinsApi.endpoints.listPins, undefined, board => {
      const pin = result?.pin ?? preview;
      const index = Math.max(
        0,
        board.items.findIndex(({ id }) => id === pin.id),
      );
      removePin(board, pinId);
      removePin(board, pin.id);
      board.items.splice(index, 0, pin);
      board.totalCount = board.items.length;
    }),
  ],
  getDraft: ({ body }) =>
    body.text ? { key: PIN_NOTE_DRAFT_KEY, value: body.text } : undefined,
};

export const deletePinWrite = defineWrite(pinsApi.endpoints.deletePin, {
  getPatches: ({ pinId }) => [
    patchQuery(pinsApi.endpoints.listPins, undefined, board =>
      removePin(board, pinId),
    ),
  ],
});

export const pinsWrites: WriteDefinition[] = [savePinWrite, deletePinWrite];
