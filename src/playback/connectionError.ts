import { UserError } from '../utils/userError';

/** An item could not play for lack of data from the network, so a later attempt may succeed. */
export class ConnectionError extends UserError {}
