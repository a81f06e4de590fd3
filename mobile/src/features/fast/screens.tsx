export const fastScreens = <></>;
