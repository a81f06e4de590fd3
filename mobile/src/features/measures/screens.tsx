export const measuresScreens = <></>;
