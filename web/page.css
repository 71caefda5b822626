@font-face {
    font-family: MaterialDesignIcons;
    src: url('../dist/icons/icons.woff');
    font-display: block;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: light-dark(#fdf6e3, #05232b);
}

#root {
    display: flex;
}
