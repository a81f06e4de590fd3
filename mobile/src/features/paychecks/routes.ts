export type PaychecksRoutes = {
  Paychecks: undefined;
};
