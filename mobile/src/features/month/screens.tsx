export const monthScreens = <></>;
