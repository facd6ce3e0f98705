import { avatarsApi } from '../../api/generated/avatarsApi';
import {
  type Dorm,
  dormApi,
  type WriteResponse,
} from '../../api/generated/dormApi';
import {
  type PetCare,
  petsApi,
  type SavedPet,
} from '../../api/generated/petsApi';
import { worldApi } from '../../api/generated/worldApi';
import { isFedOn } from '../../utils/pets/petSchedule';
import { patchQuery, type QueryPatch } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteArgument,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

/** `remainingCoins` is shown until the server answers. It is not sent. */
interface Payment {
  remainingCoins: number;
}

function patchCoins({ remainingCoins }: Payment): QueryPatch {
  return patchQuery(worldApi.endpoints.getWorld, undefined, ({ stats }) => {
    stats.coins = Math.min(stats.coins, remainingCoins);
  });
}

/** Applies the server's pet once there is a `result`, and `previewChange` until then. */
function patchPet(
  result: SavedPet | undefined,
  previewChange: (care: PetCare) => void,
): QueryPatch {
  return patchQuery(petsApi.endpoints.getPetCare, undefined, care => {
    if (result) {
      care.pet = result.pet;
    } else {
      previewChange(care);
    }
  });
}

function assignSlot(
  { slots }: Dorm,
  slotIndex: number,
  decorationId: string | null,
): void {
  const previousSlot = slots.find(
    slot => decorationId !== null && slot.decorationId === decorationId,
  );
  if (previousSlot) {
    previousSlot.decorationId = slots[slotIndex].decorationId;
  }
  slots[slotIndex].decorationId = decorationId;
}

export const assignSlotWrite = defineWrite(dormApi.endpoints.assignDormSlot, {
  getPatches: ({ slotIndex, body }) => [
    patchQuery(dormApi.endpoints.getDorm, undefined, dorm =>
      assignSlot(dorm, slotIndex, body.decorationId),
    ),
  ],
});

export const buyDecorationWrite: WriteDefinition<
  WriteArgument<typeof dormApi.endpoints.buyDecoration> & Payment,
  WriteResponse
> = {
  ...defineWrite(dormApi.endpoints.buyDecoration),
  getPatches: ({ body, ...payment }) => [
    patchCoins(payment),
    patchQuery(dormApi.endpoints.getDorm, undefined, dorm => {
      const decoration = dorm.decorations.find(
        ({ id }) => id === body.decorationId,
      );
      if (decoration) {
        decoration.isOwned = true;
      }
      assignSlot(dorm, body.slotIndex, body.decorationId);
    }),
  ],
  invalidatedTags: ['world', 'trophies', 'avatars'],
};

export const adoptPetWrite = defineWrite(petsApi.endpoints.adoptPet, {
  getPatches: ({ body }, result) => [
    patchPet(result, care => {
      care.pet ??= {
        ...body,
        happiness: care.initialHappiness,
        isHungry: false,
        lastFedAt: null,
      };
    }),
  ],
  invalidatedTags: ['trophies'],
});

export const renamePetWrite = defineWrite(petsApi.endpoints.renamePet, {
  getPatches: ({ body }, result) => [
    patchPet(result, ({ pet }) => {
      if (pet) {
        pet.name = body.name;
      }
    }),
  ],
});

export const feedPetWrite: WriteDefinition<
  Payment & { fedAt: string },
  SavedPet
> = {
  ...defineWrite(petsApi.endpoints.feedPet),
  getPatches: ({ fedAt, ...payment }, result) => [
    patchCoins(payment),
    patchPet(result, ({ pet, happinessPerMeal, maxHappiness }) => {
      if (pet && !isFedOn(pet, new Date(fedAt))) {
        pet.happiness = Math.min(
          maxHappiness,
          pet.happiness + happinessPerMeal,
        );
        pet.isHungry = false;
        pet.lastFedAt = fedAt;
      }
    }),
  ],
  invalidatedTags: ['dorm', 'trophies', 'avatars'],
};

export const saveAvatarWrite = defineWrite(avatarsApi.endpoints.saveAvatar, {
  getPatches: ({ body }) => [
    patchQuery(avatarsApi.endpoints.getAvatarStudio, undefined, studio => {
      studio.avatar = body;
    }),
    patchQuery(worldApi.endpoints.getWorld, undefined, world => {
      world.avatar = body;
    }),
  ],
});

export const recordStudioVisitWrite = defineWrite(
  avatarsApi.endpoints.recordAvatarStudioVisit,
  {
    getPatches: () => [
      patchQuery(avatarsApi.endpoints.getAvatarStudio, undefined, studio => {
        for (const option of studio.options) {
          option.isNew = false;
        }
      }),
    ],
  },
);

export const dormWrites: WriteDefinition[] = [
  assignSlotWrite,
  buyDecorationWrite,
  adoptPetWrite,
  renamePetWrite,
  feedPetWrite,
  saveAvatarWrite,
  recordStudioVisitWrite,
];
