export default {
  welcome: {
    tagline: 'Work near you, hired directly. No agencies.',
    verified: 'Staff check every company’s licence',
    free: 'Free to use, and no middleman',
    chat: 'Apply in one tap and chat with HR',
    start: 'Continue with phone number',
  },
  phone: {
    title: 'Sign in',
    text: 'We will text you a code. A new number gets a new account.',
    label: 'Phone number',
    placeholder: '11-digit mobile number',
    send: 'Get code',
  },
  code: {
    title: 'Enter the code',
    text: 'Enter the 6-digit code for %{phone}.',
    label: 'Code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in %{seconds} s',
  },
  role: {
    title: 'What brings you here?',
    text: 'You can change this under Me until you fill in your details.',
    seeker: { title: 'I want a job', text: 'Get daily picks and apply in one tap' },
    employer: { title: 'I want to hire', text: 'Verify your company and post jobs' },
    otherNumber: 'Use another number',
  },
  demo: {
    title: 'Or try a demo account',
    seeker: 'Demo seeker',
    employer: 'Demo employer',
    reviewer: 'Demo reviewer',
    code: 'This is a demo, so no text is sent. The code is %{code}.',
  },
};
