body {
    margin: 0;
}

.workbench {
    --page: #e9edf2;
    --card: #ffffff;
    --line: #d3d9e0;
    --ink: #1c1f24;
    --hint: #545b64;
    --tint: #1565c0;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 4vw;
    box-sizing: border-box;
    height: 100vh;
    padding: 16px;
    background: var(--page);
    color: var(--ink);
    color-scheme: light dark;
    accent-color: var(--tint);
    font: 13px/1.5 Poppins-Regular;

    @media (prefers-color-scheme: dark) {
        --page: #1b1e23;
        --card: #272b32;
        --line: #424851;
        --ink: #f1f3f5;
        --hint: #b0b6be;
        --tint: #90caf9;
    }

    main {
        display: grid;
        flex: none;
        place-items: center;
        width: 390px;
        height: min(844px, 100% - 16px);
        overflow: hidden;
        border: 8px solid #0c0e11;
        border-radius: 28px;
        background: var(--card);
        box-shadow: 0 12px 32px rgb(0 0 0 / 20%);
    }

    iframe {
        width: 100%;
        height: 100%;
        border: 0;
    }

    aside {
        display: grid;
        flex: 0 1 540px;
        gap: 12px;
        max-height: 100%;
        overflow-y: auto;
    }

    header {
        display: grid;
        grid-template-columns: 44px 1fr auto;
        align-items: center;
        gap: 12px;
    }

    section {
        padding: 12px 16px;
        border-radius: 12px;
        background: var(--card);
    }

    h1 {
        margin: 0;
        font: 18px Poppins-SemiBold;
    }

    h2 {
        margin: 0 0 4px;
        font: 14px Poppins-SemiBold;
    }

    p {
        margin: 0;
        color: var(--hint);
    }

    a {
        float: right;
        color: var(--tint);
    }

    table {
        border-collapse: collapse;
    }

    td {
        padding: 3px 14px 3px 0;
        color: var(--hint);
        vertical-align: baseline;
    }

    code {
        color: var(--ink);
        white-space: nowrap;
        user-select: all;
    }

    button,
    select {
        height: 34px;
        padding: 0 8px;
        border: 1px solid var(--line);
        border-radius: 8px;
        background: var(--card);
        color: inherit;
        font: inherit;
        cursor: pointer;
    }

    label {
        display: flex;
        align-items: center;
        gap: 4px;
        margin-right: 8px;
        cursor: pointer;
    }

    .controls {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 8px;
        margin-top: 8px;
    }
}
