import { API } from "@sidejudge/core";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { type SavingForm, useSavingForm } from "@/lib/forms";

import { offersMagicLinks, sendMagicLink, signIn, signUp } from "../repositories/authRepository";

const signInSchema = z.discriminatedUnion("way", [
  API.logIn.body.extend({ way: z.literal("signIn") }),
  API.signUp.body.extend({ way: z.literal("signUp") }),
  API.sendMagicLink.body.extend({ way: z.literal("link"), password: z.string() }),
]);

export type WayIn = z.output<typeof signInSchema>["way"];

export type SignInForm = SavingForm<typeof signInSchema> & {
  way: WayIn;
  /** Keeps what was typed. */
  chooseWay: (way: WayIn) => void;
  linksOffered: boolean;
  linkSentTo: string | null;
};

export function useSignInForm(): SignInForm {
  const [linkSentTo, setLinkSentTo] = useState<string | null>(null);
  const links = useQuery({ queryKey: ["signInMethods"], queryFn: offersMagicLinks });

  const form = useSavingForm(
    signInSchema,
    { way: "signIn", email: "", password: "" },
    async ({ way, ...credentials }) => {
      if (way === "signIn") return signIn(credentials);
      if (way === "signUp") return signUp(credentials);
      await sendMagicLink(credentials.email);
      setLinkSentTo(credentials.email);
    },
  );

  return {
    ...form,
    way: useWatch({ control: form.control, name: "way" }),
    chooseWay(way) {
      form.reset({ ...form.getValues(), way });
      setLinkSentTo(null);
    },
    linksOffered: links.data ?? false,
    linkSentTo,
  };
}
