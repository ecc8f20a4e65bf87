export const figuresScreens = <></>;
