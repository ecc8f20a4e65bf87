export const dashboardScreens = <></>;
