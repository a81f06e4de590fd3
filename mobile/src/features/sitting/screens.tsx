export const sittingScreens = <></>;
