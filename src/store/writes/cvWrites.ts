import { cvApi } from '../../api/generated/cvApi';
import {
  defineDocument,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const cvDocument = defineDocument(
  cvApi.endpoints.getCv,
  cvApi.endpoints.saveCv,
);

export const cvWrites: WriteDefinition[] = [cvDocument.write];
