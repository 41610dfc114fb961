export default {
 "version": "Version",
 "operator": "Operator",
 "contact": "Contact",
 "demoOperator": "Whoever runs this demo",
 "demoContact": "None: this is a demo",
 "accepted": "You accepted",
 "required": "Required",
 "optional": "Optional",
 "optionalNote": "Optional items are collected only if you use that feature.",
 "tapRow": "Tap a row to see what is held on you.",
 "lists": {
  "collected": "Personal information we collect",
  "shared": "Information shared with third parties"
 },
 "tiles": {
  "collected": "Items collected",
  "shared": "Recipients"
 },
 "audiences": {
  "everyone": "Everyone",
  "seeker": "Job seekers",
  "employer": "Employers",
  "reviewer": "Reviewers"
 },
 "columns": {
  "item": "Item",
  "purpose": "Why",
  "trigger": "When",
  "retention": "Kept",
  "recipient": "Recipient",
  "data": "What",
  "how": "How",
  "when": "When",
  "required": "Required or optional",
  "audience": "Applies to"
 },
 "consent": {
  "title": "Your data, your say",
  "text": "Here is what we collect and who gets it. Nothing is collected until you agree.",
  "updateTitle": "The lists have changed",
  "updateText": "Read what is different. If you agree, you carry on where you were.",
  "promises": {
   "phone": "Employers get your phone number only if you share it.",
   "resume": "Your résumé goes only where you send it, unless you let employers find you.",
   "location": "Your location is used only when you ask. You can refuse it.",
   "control": "You can see, export or delete your data at any time."
  },
  "agree": "Agree and continue",
  "decline": "Decline",
  "recording": "Saving your acceptance"
 },
 "changes": {
  "title": "Changes since version %{version}",
  "none": "No row was added, changed or removed.",
  "added": "Added",
  "changed": "Changed",
  "removed": "Removed"
 },
 "declined": {
  "title": "You have not agreed",
  "withoutAccount": "Nothing has been collected. An account needs at least your phone number, so the app cannot go on until you agree. You can simply close it.",
  "withAccount": "Your account is as you left it, but you cannot use it until you agree. You can still export your data, delete the account or sign out.",
  "readAgain": "Read the lists again"
 },
 "earlier": {
  "title": "Earlier versions",
  "notice": "This is an earlier version. The current one is %{version}."
 },
 "choices": {
  "title": "Your choices",
  "visibleHint": "Verified companies can open your résumé",
  "personalised": "Personalised picks",
  "personalisedHint": "Off: you get your city’s newest jobs",
  "clearHome": "Clear home and station",
  "noHome": "No home location is stored",
  "clearHomeQuestion": "Clear your home and station?",
  "clearHomeEffect": "Daily picks will no longer favour jobs near you."
 },
 "export": {
  "label": "Export my data",
  "hint": "Everything held on you, as a JSON file",
  "failed": "The file could not be saved. Check the free space and try again."
 },
 "disclosures": {
  "title": "Companies that got your data",
  "all": "See all",
  "none": "No company has got your data",
  "noneText": "Each time one gets your résumé, name or number, it is listed here.",
  "got": {
   "application": "Your résumé, when you applied",
   "talent_profile": "Your résumé, opened in talent search",
   "first_message": "Your name, with your first message",
   "shared_phone": "Your phone number, which you shared"
  }
 },
 "myData": {
  "title": "My data",
  "notCollected": "Not collected",
  "notCollectedText": "Nothing is held on you for this item.",
  "notStored": "Not stored on the server",
  "notStoredText": "The app’s server keeps nothing for this item.",
  "more": "These are %{number} of them. The export has them all.",
  "change": "Change or clear",
  "pair": "%{label}: %{value}"
 },
 "deletion": {
  "stages": {
   "now": "At once",
   "meanwhile": "For %{days} days",
   "after": "After %{days} days"
  },
  "seeker": {
   "now": "Your résumé and your name in chats are hidden, open applications are withdrawn, and you are signed out everywhere.",
   "meanwhile": "You can sign in to restore the account. Withdrawn applications stay withdrawn.",
   "after": "Your number, résumé, wishes, saved jobs, report notes and the text of your messages are erased for good."
  },
  "employer": {
   "now": "All your jobs close, your chats become read-only, and you are signed out everywhere.",
   "meanwhile": "You can sign in to restore the account. Closed jobs stay closed.",
   "after": "Your number, company details, licence photos and the text of your jobs and messages are erased for good. The credit code is freed, unless the company is suspended."
  },
  "other": {
   "now": "You are signed out everywhere.",
   "meanwhile": "You can sign in to restore the account.",
   "after": "Your number is erased for good. Any review decisions stay, without it."
  },
  "before": "Before you go",
  "start": "Delete my account",
  "question": "Delete your account?",
  "effect": "It is hidden now, and erased for good after %{days} days. Until then you can sign in to restore it.",
  "confirm": "Delete",
  "done": "Your account is deleted"
 },
 "restore": {
  "title": "Restore account",
  "deleted": "This account is deleted",
  "text": "You can restore it until %{until}. After that it is erased for good. Withdrawn applications and closed jobs do not come back.",
  "action": "Restore my account",
  "done": "Your account is back"
 },
 "groups": {
  "account": "Your account",
  "sessions": "Devices signed in",
  "acceptances": "Versions you accepted",
  "messages": "Messages you sent",
  "seekerConversations": "Your chats",
  "employerConversations": "Your chats",
  "decisions": "Your decisions",
  "wishes": "Your job wishes",
  "resume": "Your résumé",
  "home": "Your home",
  "digest": "Daily reminder",
  "pushToken": "Notifications",
  "applications": "Your applications",
  "savedJobs": "Jobs you saved",
  "reports": "Your reports",
  "company": "Your company",
  "reviewResults": "Review results",
  "licencePhotos": "Photos you uploaded",
  "jobs": "Your job posts"
 },
 "fields": {
  "acceptedAt": "Accepted",
  "action": "Decision",
  "address": "Address",
  "at": "Time",
  "birthYear": "Birth year",
  "categories": "Kinds of work",
  "category": "Category",
  "city": "City",
  "company": "Company",
  "contactRole": "Your position",
  "createdAt": "Created",
  "creditCode": "Credit code",
  "description": "Duties",
  "district": "District",
  "employerBlocked": "Blocked",
  "experience": "Experience",
  "expiresAt": "Ends if idle",
  "gender": "Gender",
  "headcount": "Headcount",
  "homeLat": "Latitude",
  "homeLng": "Longitude",
  "lastDigestAt": "Last shown",
  "lastMessageAt": "Last active",
  "lat": "Latitude",
  "lng": "Longitude",
  "name": "Name",
  "needsHousing": "Housing",
  "note": "Note",
  "payMax": "Pay up to",
  "payMin": "Pay from",
  "payUnit": "Pay per",
  "personalisedPicks": "Personalised",
  "phone": "Phone",
  "pushToken": "Token",
  "reason": "Reason",
  "refreshedAt": "Refreshed",
  "rejectReason": "Rejected for",
  "requirements": "Requirements",
  "resumeSnapshot": "Résumé sent",
  "role": "Role",
  "savedAt": "Saved",
  "seekerBlocked": "Blocked",
  "sentAt": "Sent",
  "station": "Station",
  "status": "Status",
  "submittedAt": "Submitted",
  "summary": "Introduction",
  "suspendReason": "Suspended for",
  "tags": "Benefits",
  "text": "Text",
  "title": "Job",
  "verifiedAt": "Verified",
  "version": "Version",
  "visibleToEmployers": "Findable"
 },
 "values": {
  "yes": "Yes",
  "no": "No",
  "payUnit": {
   "month": "Month",
   "day": "Day",
   "hour": "Hour"
  },
  "companyStatus": {
   "pending": "In review",
   "verified": "Verified",
   "rejected": "Rejected",
   "suspended": "Suspended"
  },
  "reportStatus": {
   "open": "Waiting",
   "actioned": "Job taken down",
   "dismissed": "Dismissed"
  },
  "reportReason": {
   "fake": "Fake job",
   "fee_charged": "Charges a fee",
   "agency": "An agency",
   "other": "Other"
  },
  "action": {
   "company_approve": "Company approved",
   "company_reject": "Company rejected",
   "company_suspend": "Company suspended",
   "company_reinstate": "Company reinstated",
   "company_release": "Credit code released",
   "job_approve": "Job approved",
   "job_reject": "Job rejected",
   "report_takedown": "Job taken down",
   "report_dismiss": "Report dismissed"
  }
 }
};
