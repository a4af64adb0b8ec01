// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import {v4 as createUuid} from 'uuid';

export function createId(): string {
  return createUuid();
}
