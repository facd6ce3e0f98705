import { businessApi } from '../../api/generated/businessApi';
import {
  defineDocument,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const businessDocument = defineDocument(
  businessApi.endpoints.getBusiness,
  businessApi.endpoints.saveBusiness,
);

export const businessWrites: WriteDefinition[] = [businessDocument.write];
