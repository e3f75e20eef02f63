<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
                background: black;
            }

            #root {
                display: flex;
            }

            /* A phone's scroll bars take no space, and a drag there selects no text. */
            * {
                scrollbar-width: none;
            }

            body {
                user-select: none;
            }

            /* react-native-safe-area-context reads the insets from this element's padding. */
            body > [style*='safe-area-inset-top'] {
                padding-top: var(--inset-top, 0) !important;
                padding-bottom: var(--inset-bottom, 0) !important;
            }

            /* Expo's reload indicator would cover the app's controls. */
            .__expo_fast_refresh {
                display: none !important;
            }

            body:has(> .phone-frame) {
                display: grid;
                place-items: center;
                background: #1c1c20;
            }

            .phone-frame {
                width: 390px;
                height: min(844px, 100vh - 48px);
                border: 8px solid black;
                border-radius: 52px;
                outline: 2px solid #45454d;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
