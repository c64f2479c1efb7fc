html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    flex-direction: column;
}

/* The app draws its own focus border. */
input:focus,
textarea:focus {
    outline: none;
}

/* A phone's scroll bars take no room. */
* {
    scrollbar-width: none;
}

/* native-stack hides covered screens with display: none. FlashList then measures
   0 px rows and mounts all of them, so keep those screens laid out but unseen. */
#root [aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
}
