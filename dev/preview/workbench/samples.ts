import { longRecord } from '../../samples/longRecord';

interface Sample {
  label: string;
  read: () => unknown;
}

const files = import.meta.glob('../../samples/*.json', { import: 'default' });

export const SAMPLES: Sample[] = [
  ...Object.entries(files).map(([path, read]) => ({
    label: `Sample: ${path.slice(path.lastIndexOf('/') + 1, -'.json'.length)}`,
    read,
  })),
  { label: 'Sample: ten years', read: () => longRecord(10) },
];
