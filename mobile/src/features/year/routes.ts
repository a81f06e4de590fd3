export type YearRoutes = {
  Year: { year: number };
};
