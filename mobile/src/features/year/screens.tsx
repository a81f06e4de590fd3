export const yearScreens = <></>;
