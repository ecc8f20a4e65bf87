export const holdingsScreens = <></>;
