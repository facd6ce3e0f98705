employer_id: bt-group
title: Break-in at 3am
role: Cyber security analyst
art: shield
brief: Investigate a strange login on a customer’s network and shut the intruder out.
skills: [problem_solving, resilience]
career_ids:
  - cyber-security-analyst
  - network-engineer
  - digital-forensics-analyst
  - it-support-technician
  - telecoms-engineer
  - intelligence-analyst
host:
  name: Dev
  role: Security team leader
  art: man_technologist_medium_dark_skin_tone
steps:
  - scene: Welcome to the security operations centre. We watch networks for our business customers. Most alerts are nothing. This one, from a delivery firm, I don’t like.
  - read: What is the strongest sign of an intruder?
    document:
      title: Logins for j.okafor
      lines:
        - Mon 08:55, Cardiff, work laptop
        - Mon 17:20, Cardiff, work phone
        - Tue 02:50, Cardiff, work phone
        - Tue 03:05, Sydney, unknown computer
    correct: Two continents in 15 minutes
    incorrect:
      - Using a phone and a laptop in one day
      - Logging in after five o’clock
    explanation: Analysts call it impossible travel. With an unknown device as well, it’s enough to act on.
  - sort: You find the email that caught him out. Which details are warning signs?
    groups:
      Warning sign:
        - “Act in 10 minutes or lose access”
        - Link goes to a misspelt address
        - Asks him to type his password
      Proves nothing:
        - Shows the company logo
        - Uses his first name
    explanation: Anyone can copy a logo or look up a name. Pressure, an odd link and a request for a password are the giveaways.
  - choice: The intruder is still logged in and is opening files.
    best:
      text: Lock the account and end its sessions
      outcome: They’re cut off, and the logs are safe for your investigation.
    fair:
      text: Email him to ask him to change his password
      outcome: He sees it at 08:00. So does the intruder, who is reading his inbox.
    poor:
      text: Switch off every server the firm has
      outcome: No parcels move all morning, and some evidence is lost.
  - order: Put the whole incident response in order.
    items:
      - Detect the attack
      - Contain it
      - Remove anything the intruder left
      - Restore normal service
      - Review what to improve
    explanation: If you restore service before cleaning up, the attacker can walk straight back in.
  - quiz: Which change would most likely have stopped this login?
    correct: A second check, such as a security key
    incorrect:
      - A rule that every password must contain a symbol
      - Faster broadband
    explanation: He gave his password away, so its strength made no difference. A second factor means that a password alone isn’t enough.
  - write: Write a short warning to the firm’s staff. Don’t blame anyone.
    model_answer: A fake email is asking people to log in urgently. Please don’t follow its link. If you already have, ring the help desk now. You won’t be in trouble, and telling us quickly really helps.
    criteria:
      - Describes the trick
      - Says exactly what to do
      - Makes it safe to own up
ending: The intruder is out, the customer has two-step login, and staff are reporting odd emails faster.
