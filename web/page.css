@font-face {
    font-family: MaterialDesignIcons;
    src: url('../dist/icons/icons.woff2');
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

/* Dark beside light, so that the ring shows on every surface by day and night, and inside, so that no scrolling list cuts it off. */
[tabindex='0']:focus-visible {
    outline: 3px solid #002b36;
    outline-offset: -3px;
    box-shadow: inset 0 0 0 5px #fdf6e3;
}
