import { optionalNameField } from '@wagelight/core/text';
import { setWorkerName } from '@wagelight/record/work/profile';
import { definePart } from '../part';

export const profilePart = definePart(
  { workerName: optionalNameField().optional() },
  async (tx, { workerName }) => {
    if (workerName !== undefined) await setWorkerName(tx, workerName);
  },
);
