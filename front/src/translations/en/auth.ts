export const auth = {
	welcome: "Welcome",
	headline: "The music you own,\nwherever you are.",
	pitch: "Upload your rips, purchases and live sets once. Play them on your phone, computer and in the car, online or off.",
	email: "Email",
	emailPlaceholder: "name@example.com",
	signUp: "Create account",
	signIn: "Sign in",
	freePlan: "1 GB free. No password: we email you a code.",
	sessionExpired:
		"You were signed out. Sign in again to get back to your downloads and unsent edits.",
	accountDeleted:
		"Your account was deleted, along with its music and the downloads on this device.",
	codeTitle: "Check your email",
	codeSent:
		"Enter the {{length}}-digit code sent to {{email}}. It works for {{minutes}} minutes.",
	code: "Code",
	verify: "Continue",
	resend: "Send a new code",
	resent: "A new code is on its way",
} as const;
