export const backupScreens = <></>;

export const restoreScreen = <></>;
