import { useState } from "react";
import { SignInCode } from "@/components/account/SignInCode";
import { SignInNotice } from "@/components/account/SignInNotice";
import { SignInStart } from "@/components/account/SignInStart";
import { WelcomeHero } from "@/components/account/WelcomeHero";
import { Screen } from "@/components/kit";
import { useDevice } from "@/contexts/DeviceContext";
import type { ScreenProps } from "./navigation/routes";

export function WelcomeScreen({ route }: ScreenProps<"Welcome">) {
  const { WelcomeExtra } = useDevice();
  const [{ email, sent }, setMail] = useState({ email: "", sent: false });
  return (
    <Screen>
      <WelcomeHero />
      <SignInNotice token={route.params?.token} />
      {sent ? (
        <SignInCode email={email} onChangeEmail={() => setMail({ email, sent: false })} />
      ) : (
        <SignInStart email={email} onMailSent={(to) => setMail({ email: to, sent: true })} />
      )}
      {WelcomeExtra && <WelcomeExtra />}
    </Screen>
  );
}
