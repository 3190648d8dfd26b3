html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: #09091a;
    color-scheme: dark;
}
#root {
    display: flex;
    height: 100%;
}
#panel {
    display: none;
}

/* Desktop windows show the phone frame. Phone-sized and tablet-sized windows show the app alone. */
@media (min-width: 1400px), (min-width: 1200px) and (pointer: fine), (min-width: 900px) and (max-height: 767px) {
    body {
        background: #050510;
    }

    /* Dialogs render into siblings of #root. The transform makes the frame their containing block. */
    #root,
    body > div:has([aria-modal]) {
        position: fixed;
        top: 50%;
        left: 40px;
        width: 390px;
        height: min(844px, 100% - 32px);
        transform: translateY(-50%);
        overflow: hidden;
        border-radius: 32px;
        box-shadow: 0 0 0 6px #23233c;
    }

    #panel {
        display: block;
        position: fixed;
        inset: 0 0 0 470px;
        padding: 24px 32px 24px 0;
        overflow-y: auto;
        color: #fff;
        font:
            13px/1.5 Sora_400Regular,
            sans-serif;
    }
}

#panel h2,
#panel h3 {
    margin: 0;
    font-family: Sora_600SemiBold, sans-serif;
    font-weight: normal;
}
#panel p {
    margin: 0;
    color: #9199ba;
}
#panel section {
    display: grid;
    align-content: start;
    gap: 10px;
    padding: 16px;
    border-radius: 16px;
    background: #13132a;
}
#panel .devices {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
    gap: 12px;
    margin-top: 12px;
}
#panel .switches {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
    gap: 4px 24px;
}
#panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 26px;
}
#panel select {
    width: 120px;
    font: inherit;
}
#panel .screen {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    aspect-ratio: 16 / 9;
    padding: 10px;
    overflow: hidden;
    overflow-wrap: anywhere;
    border: 4px solid #000;
    border-radius: 8px;
    background: linear-gradient(135deg, #3b1666, #0b3557);
}
#panel .screen.off {
    justify-content: center;
    background: #000;
    color: #9199ba;
    text-align: center;
}
#panel .screen strong {
    font-size: 20px;
    text-align: center;
}
#panel .log {
    height: 4.5em;
    margin: 0;
    overflow: hidden;
    color: #c9a8f0;
}
