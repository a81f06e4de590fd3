export type FastRoutes = {
  Coach: undefined;
};
