import { beforeEach, expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { toString as renderQrCode } from "qrcode";
import { Linking } from "react-native";
import { Path } from "react-native-svg";
import { accountService } from "../../app/src/services/accountService";
import { InMemoryApi } from "./in-memory-api";
import { createSyncedStore, launchApp, pressButton } from "./launch-app";

const KEY = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ";
const URI = `otpauth://totp/Jalon:owner?secret=${KEY}`;

beforeEach(async () => {
  const authenticator = { key: KEY, uri: URI, qrCodeSvg: await renderQrCode(URI, { type: "svg" }) };
  jest
    .spyOn(accountService, "fetchMfaStatus")
    .mockResolvedValue({ availableMethods: ["authenticator"], phone: null, recoveryCodeCount: 0 });
  jest.spyOn(accountService, "startEnrolment").mockResolvedValue({ challengeId: "challenge", authenticator });
  const api = new InMemoryApi();
  await createSyncedStore(api);
  await launchApp(api);
  fireEvent.press(await screen.findByText("Settings"));
  await pressButton(/Two-step sign-in/);
  fireEvent.changeText(await screen.findByLabelText("Password"), api.password);
  await pressButton("Continue");
});

test("the QR code is drawn with native paths, black on white", async () => {
  const qrCode = await screen.findByLabelText("QR code for your authenticator app");

  expect(qrCode.findAllByType(Path).map(({ props }) => props.fill ?? props.stroke)).toEqual([
    "#ffffff",
    "#000000",
  ]);
});

test("the key opens in an authenticator app on the same phone", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  await pressButton("Open my authenticator app");

  expect(openUrl).toHaveBeenCalledWith(URI);
});
