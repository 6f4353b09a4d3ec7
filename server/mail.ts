import { createTransport } from "nodemailer";
import type { Language } from "@/schema/constants";
import type { CodeDelivery } from "@/schema/wire";
import { logError } from "./log";
import { Refusal } from "./refusal";
import type { Settings } from "./settings";

export const CODE_MINUTES = 10;

// Under the app's 10 s, so that the learner hears what went wrong.
const SMTP_TIMEOUT_MS = 8000;

const MESSAGES: Record<Language, { subject: string; body: (code: string) => string }> = {
  en: {
    subject: "Your Fujimichi sign-in code",
    body: (code) =>
      `Your Fujimichi sign-in code is:\n\n${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
  },
  id: {
    subject: "Kode masuk Fujimichi Anda",
    body: (code) =>
      `Kode masuk Fujimichi Anda:\n\n${code}\n\nKode ini berlaku ${CODE_MINUTES} menit dan hanya bisa dipakai sekali. Jika Anda tidak memintanya, abaikan email ini.`,
  },
  my: {
    subject: "Fujimichi အကောင့်ဝင်ရန် ကုဒ်",
    body: (code) =>
      `Fujimichi အကောင့်ဝင်ရန် သင့်ကုဒ် -\n\n${code}\n\nဤကုဒ်ကို ${CODE_MINUTES} မိနစ်အတွင်း တစ်ကြိမ်သာ အသုံးပြုနိုင်ပါသည်။ သင် မတောင်းဆိုထားပါက ဤအီးမေးလ်ကို လျစ်လျူရှုနိုင်ပါသည်။`,
  },
};

export type Mailer = (email: string, code: string, language: Language) => Promise<CodeDelivery>;

const printCode: Mailer = async (email, code) => {
  console.log(`Sign-in code for ${email}: ${code}`);
  return { delivery: "terminal" };
};

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL) return printCode;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code, language) => {
    const { subject, body } = MESSAGES[language];
    try {
      await transport.sendMail({ from: MAIL_FROM, to: email, subject, text: body(code) });
      return { delivery: "email" };
    } catch (error) {
      logError("sending mail", error);
      throw new Refusal("mailFailed", "The mail server did not take the message");
    }
  };
}
