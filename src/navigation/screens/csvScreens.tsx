export const csvScreens = <></>;
