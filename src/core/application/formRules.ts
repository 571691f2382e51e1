export { lengthOf, PASSWORD_LENGTH, SUGGESTION_LENGTH, SUGGESTION_TYPES } from '../../contract/limits';
export type { Credentials, QueuedSuggestion } from '../../contract/schemas';
