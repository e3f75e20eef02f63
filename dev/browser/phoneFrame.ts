const MAX_PHONE_WIDTH = 500;

export function isDesktopWindow(): boolean {
    return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this URL again in an iframe, where modals and window dimensions are phone-sized too. */
export function showPhoneFrame(): void {
    const url = new URL(location.href);
    url.searchParams.append('scenario', 'notch');
    const frame = document.createElement('iframe');
    frame.className = 'phone-frame';
    frame.title = document.title;
    frame.src = url.href;
    document.body.replaceChildren(frame);
}
