export const paychecksScreens = <></>;
