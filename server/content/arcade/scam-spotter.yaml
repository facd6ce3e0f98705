# Fictional offers. One with no warning is genuine. The warning signs follow Take Five to Stop Fraud.
- channel: text
  sender: Unknown number
  lookup_result: No company uses this number.
  parts:
    - text: Hello, I’m Lisa from a recruitment team.
      warning: null
    - text: Earn £500 a day just by liking videos!
      warning: Big rewards for almost no work are bait.
    - text: The hours are flexible.
      warning: null
    - text: Pay £20 to unlock your first tasks.
      warning: You should never have to pay to start work.
- channel: social
  sender: cash.flow.kai
  lookup_result: The account was made three days ago.
  parts:
    - text: Hi, are you looking for part-time work?
      warning: null
    - text: You can work from home.
      warning: null
    - text: We pay money into your bank account and you pass it on.
      warning: This is money laundering. It is a crime, even if you were tricked.
    - text: Don’t tell your parents or your bank.
      warning: A real employer never asks you to keep secrets.
- channel: email
  sender: Starlight Models
  lookup_result: The address on their website is a car park.
  parts:
    - text: Fame is guaranteed for everyone who joins.
      warning: Nobody can guarantee success.
    - text: We are casting for a spring clothing catalogue.
      warning: null
    - text: Just send £150 for your photo pack.
      warning: An upfront fee is a classic scam.
    - text: Shoots take place at weekends.
      warning: null
- channel: advert
  sender: Swift Parcel Helpers
  lookup_result: No business with this name is registered.
  parts:
    - text: Packing assistant wanted, ten hours a week.
      warning: null
    - text: No interview. You’re already hired!
      warning: Real employers want to meet you first.
    - text: Send a photo of your passport and both sides of your bank card.
      warning: These let a criminal steal your identity and your money.
    - text: Training is provided.
      warning: null
- channel: email
  sender: Northgate Bank Careers
  lookup_result: The real bank’s site lists no such job.
  parts:
    - text: Thank you for your interest in banking.
      warning: null
    - text: Accept within one hour or lose the job.
      warning: Scammers rush you so that you don’t stop to think.
    - text: The role is based in our customer team.
      warning: null
    - text: Reply to northgate.jobs.4821@freemail.example.
      warning: A big company does not recruit from a free email account.
- channel: text
  sender: Festival Crew
  lookup_result: The festival’s own site warns about fake recruiters.
  parts:
    - text: We need stewards for a summer festival.
      warning: null
    - text: You’ll work in a team, with regular breaks.
      warning: null
    - text: Pay your uniform deposit in gift cards.
      warning: Gift cards cannot be traced, which is why scammers ask for them.
    - text: Only two places left, so pay in the next ten minutes!
      warning: Pressure to act fast is a warning sign.
- channel: social
  sender: gamer.scout.pro
  lookup_result: The profile photo is copied from someone else.
  parts:
    - text: Would you like to test new games?
      warning: null
    - text: First send your gaming login and password.
      warning: Never share a password.
    - text: Then install this file and switch off your antivirus.
      warning: This would let them take over your device.
    - text: You would write short reports about bugs.
      warning: null
- channel: advert
  sender: Glow Up Partners
  lookup_result: Former sellers say that they lost money.
  parts:
    - text: Sell skincare products in your area.
      warning: null
    - text: Buy a £299 starter kit to begin.
      warning: If you pay to join, you are the customer.
    - text: Choose your own hours.
      warning: null
    - text: Most of your income comes from signing up friends.
      warning: Being paid for recruiting people is the sign of a pyramid scheme.
- channel: email
  sender: Bright Futures Care
  lookup_result: The care home has never heard of this recruiter.
  parts:
    - text: We have an opening for a weekend helper.
      warning: null
    - text: You would serve meals and chat with residents.
      warning: null
    - text: Call our £3.60-a-minute line for your interview.
      warning: A premium-rate interview exists only to run up your bill.
    - text: Transfer £90 to my personal account for your checks.
      warning: Never pay a recruiter’s personal account.
- channel: social
  sender: talent.uncle.dave
  lookup_result: There is no company name, address or website.
  parts:
    - text: I’m looking for extras for a short film.
      warning: null
    - text: Meet me alone at my flat this evening.
      warning: Never meet a stranger alone. Tell an adult whom you trust.
    - text: No acting experience is needed.
      warning: null
    - text: Keep this chat between us.
      warning: Anybody who asks for secrecy is not safe. Tell an adult.
- channel: email
  sender: Remote Admin Ltd
  lookup_result: The website was created last week.
  parts:
    - text: You have been chosen, although you never applied.
      warning: Be wary of an offer that comes from nowhere.
    - text: We are hiring a data entry assistant.
      warning: null
    - text: You will need basic spreadsheet skills.
      warning: null
    - text: We’ll overpay you, and you send the extra back.
      warning: Their payment will bounce, and your money will be gone.
- channel: text
  sender: Mystery Shop UK
  lookup_result: Lots of people have reported this number.
  parts:
    - text: Mystery shoppers visit shops and rate the service.
      warning: null
    - text: Visits take about 30 minutes.
      warning: null
    - text: Take out three phone contracts in your name and post us the phones.
      warning: You would be left paying for the contracts.
    - text: Tell us the code that your bank has just texted you.
      warning: That code lets them into your account.
- channel: advert
  sender: Millbrook Garden Centre
  lookup_result: The job is on the garden centre’s own website.
  parts:
    - text: Saturday assistant wanted, 9 am to 3 pm.
      warning: null
    - text: You will water plants and help customers.
      warning: null
    - text: Apply on our website by the end of the month.
      warning: null
    - text: Interviews are in store. A parent or carer is welcome.
      warning: null
- channel: email
  sender: Hartley Engineering
  lookup_result: The company is registered, and the address matches.
  parts:
    - text: Thank you for applying for our apprenticeship.
      warning: null
    - text: We would like to invite you to an interview next week.
      warning: null
    - text: Please bring your exam certificates.
      warning: null
    - text: Tell us if you need any adjustments.
      warning: null
- channel: text
  sender: Riverside Café
  lookup_result: This is the number on the café’s door.
  parts:
    - text: Hi, it’s Meg. Thanks for coming to your interview.
      warning: null
    - text: We’d like to offer you the Sunday job.
      warning: null
    - text: Take a few days to read the contract.
      warning: null
    - text: We provide your apron and training for free.
      warning: null
- channel: social
  sender: Eastfield Library
  lookup_result: The council’s website links to this account.
  parts:
    - text: Volunteers wanted for our summer reading club.
      warning: null
    - text: It is unpaid, but we cover your bus fare.
      warning: null
    - text: Under-18s need a parent or carer’s permission.
      warning: null
    - text: Ask for a form at the library desk.
      warning: null
- channel: email
  sender: Your school careers team
  lookup_result: Your tutor confirms that the school sent it.
  parts:
    - text: A vet’s surgery has two work experience places.
      warning: null
    - text: The placement runs for one week in July.
      warning: null
    - text: There is nothing to pay.
      warning: null
    - text: Come to the careers office to find out more.
      warning: null
- channel: advert
  sender: Oakwood Leisure Centre
  lookup_result: The centre’s reception confirms the vacancy.
  parts:
    - text: Trainee lifeguards wanted, aged 16 or over.
      warning: null
    - text: We pay for your lifeguard course.
      warning: null
    - text: There is a swimming test and an interview.
      warning: null
    - text: If we hire you, we will check your right to work.
      warning: null
