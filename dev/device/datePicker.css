.date-picker-backdrop {
    position: absolute;
    inset: 0;
    background: rgb(0 0 0 / 50%);
}

.date-picker {
    --card: #ffffff;
    --ink: #1c1f24;
    --hint: #616161;
    --tint: #1565c0;
    position: relative;
    width: min(308px, 100vw - 32px);
    margin: auto;
    padding: 8px 10px;
    border-radius: 24px;
    outline: none;
    background: var(--card);
    color: var(--ink);
    font: 14px Poppins-Regular;

    &.dark {
        --card: #24282f;
        --ink: #f1f3f5;
        --hint: #b0b6be;
        --tint: #90caf9;
    }

    h2 {
        margin: 14px 14px 6px;
        font: 22px Poppins-Medium;
    }

    button {
        min-height: 44px;
        padding: 0;
        border: 0;
        border-radius: 22px;
        background: none;
        color: inherit;
        font: inherit;
    }

    button:enabled {
        cursor: pointer;
    }

    button:enabled:active {
        opacity: 0.6;
    }

    button[aria-pressed="true"] {
        background: var(--tint);
        color: var(--card);
    }

    nav {
        display: flex;
        align-items: center;
    }

    nav b {
        flex: 1;
        margin-left: 14px;
        font: 14px Poppins-Medium;
    }

    nav button {
        width: 44px;
        font-size: 26px;
    }

    .days {
        display: grid;
        grid-template: 28px repeat(6, 44px) / repeat(7, 1fr);
        text-align: center;
    }

    .days span {
        color: var(--hint);
        font-size: 12px;
    }

    footer {
        display: flex;
        justify-content: end;
    }

    footer button {
        padding: 0 16px;
        color: var(--tint);
        font-family: Poppins-Medium;
    }
}
