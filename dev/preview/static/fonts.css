@font-face {
  font-family: Commissioner-Regular;
  src: url(Commissioner-Regular.ttf);
}

@font-face {
  font-family: Commissioner-Medium;
  src: url(Commissioner-Medium.ttf);
}

@font-face {
  font-family: Commissioner-SemiBold;
  src: url(Commissioner-SemiBold.ttf);
}

@font-face {
  font-family: Commissioner-Bold;
  src: url(Commissioner-Bold.ttf);
}

@font-face {
  font-family: FontAwesome6Brands-Regular;
  src: url(FontAwesome6_Brands.ttf);
}

@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url(FontAwesome6_Solid.ttf);
}
