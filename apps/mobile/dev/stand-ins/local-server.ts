/** Where `npm run dev` starts the server. Android reaches it after `adb reverse tcp:3000 tcp:3000`. */
export const LOCAL_SERVER = { defaultUrl: 'http://127.0.0.1:3000', allowsLocalHttp: true };
