import type { ReportMethod } from '@wagelight/core/paychecks/reported';

export const METHOD_NAMES: Record<ReportMethod, string> = {
  online: 'Online',
  app: 'In an app',
  phone: 'By phone',
  mail: 'By mail',
  fax: 'By fax',
  email: 'By email',
  'in-person': 'In person',
};
