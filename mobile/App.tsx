import type { ReactElement } from 'react';
import { ServicesContext } from './src/services/context';
import type { Services } from './src/services/services';

export function App({ services }: { services: Services }): ReactElement {
  return <ServicesContext value={services} />;
}
