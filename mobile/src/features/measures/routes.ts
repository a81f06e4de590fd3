export type MeasuresRoutes = {
  Rule: { ruleId: string };
};
