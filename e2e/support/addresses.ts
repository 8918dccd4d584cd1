import { getDevelopmentAddresses } from '../../dev/addresses';

const port = process.env.E2E_PORT ?? '18081';

export const addresses = getDevelopmentAddresses(`http://localhost:${port}`);
