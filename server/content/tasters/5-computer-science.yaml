id: computer-science
subject: Computer Science
art: desktop_computer
brief: Go from bits to algorithms to machine learning, and build a lost property app for a school.
skills: [problem_solving, creativity]
sector_ids: [technology]
career_ids:
  - software-developer
  - ai-engineer
  - data-scientist
  - data-analyst
  - app-developer
host:
  name: Dr Okoye
  role: Computer science lecturer
  art: woman_technologist_dark_skin_tone
days:
  - title: Ones and zeros
    art: input_numbers
    steps:
      - scene: 'This week we’ll build Findr, an app that reunites students with lost property. Computer science is about solving problems with information, so first: how does a machine hold any?'
      - read: What is 1101?
        document:
          title: Binary place values
          lines:
            - 'Columns: 8, 4, 2, 1'
            - 0011 means 2 + 1, which is 3
            - 0110 means 4 + 2, which is 6
        correct: '13'
        incorrect:
          - '11'
          - '14'
        explanation: 8 + 4 + 1. Each digit is a bit, stored as a tiny switch that is on or off.
      - read: Findr needs a different code for each of 60 lockers. How many bits is enough?
        chart:
          style: bar
          title: Codes that you can make
          unit: total
          points:
            - { label: 1 bit, value: 2 }
            - { label: 2 bits, value: 4 }
            - { label: 3 bits, value: 8 }
            - { label: 4 bits, value: 16 }
        correct: '6'
        incorrect:
          - '5'
          - '30'
        explanation: Each extra bit doubles the number of codes. Five gives 32 and six gives 64.
      - sort: Choose a data type for each thing that Findr stores.
        groups:
          Number:
            - Days since it was found
            - Items in the box
          Text:
            - A description
            - The finder’s name
          True or false:
            - Has it been claimed?
        explanation: A type tells the computer what the bits mean and what you can do with them.
      - order: How does a photo of a lost coat become data?
        items:
          - Light hits the camera’s sensor
          - The image is split into pixels
          - Each pixel gets red, green and blue numbers
          - The numbers are compressed and saved
        explanation: 'Sound, video and text work in the same way: agree a code, then store numbers.'
    ending: Everything is numbers. Tomorrow you’ll tell a computer what to do with them.
  - title: Think in code
    art: keyboard
    steps:
      - scene: A computer does exactly what you say, which is rarely quite what you meant. Programmers learn to run code in their heads, one line at a time.
      - read: What does this print?
        document:
          title: count.py
          is_code: true
          lines:
            - items = ["coat", "pen", "coat"]
            - count = 0
            - 'for item in items:'
            - '    if item == "coat":'
            - '        count = count + 1'
            - print(count)
        correct: '2'
        incorrect:
          - '3'
          - '0'
        explanation: The loop visits three items, and the test is true for two of them.
      - order: Arrange the steps for claiming an item.
        items:
          - Ask what was lost
          - Search the list
          - Show the matches
          - Mark the chosen one as claimed
        explanation: A precise list of steps is an algorithm. Breaking a big job into small ones is decomposition.
      - read: What goes wrong?
        document:
          title: reminder.py
          is_code: true
          lines:
            - days = 0
            - 'while days < 7:'
            - '    send_reminder()'
        correct: It never stops
        incorrect:
          - It sends only six reminders
          - It doesn’t send any
        explanation: Nothing ever adds to days, so it stays below 7. You’ve met your first infinite loop.
      - choice: Your search finds “coat” but not “Coat”. You’ve been stuck for a while.
        best:
          text: Print both values just before they’re compared
          outcome: You see the capital letter, and convert both to lower case.
        fair:
          text: Add a special rule for “Coat”
          outcome: That works, until someone types “COAT”.
        poor:
          text: Change things at random until it works
          outcome: Now there are three bugs, and you can’t remember what you changed.
      - write: List three odd inputs that you would test the search with.
        model_answer: An empty search, to check that it doesn’t crash. A word with spaces around it. Something that isn’t there, like “tuba”, to see if the message is helpful.
        criteria:
          - Includes an empty or extreme case
          - Says what might go wrong
    ending: You’ve traced and debugged real Python. Next, making it fast.
  - title: Faster algorithms
    art: stopwatch
    steps:
      - scene: Findr works for one school. Now every school in the country wants it, and the search is crawling. We could buy a bigger computer, or we could think.
      - quiz: I’m thinking of a number from 1 to 100, and I’ll say higher or lower. What is the best first guess?
        correct: '50'
        incorrect:
          - '1'
          - Your lucky number
        explanation: Whatever I answer, half of the possibilities vanish. Keep halving and you need seven guesses at most.
      - order: That trick is binary search. Put it in order.
        items:
          - Start with a sorted list
          - Look at the middle item
          - Discard the half that can’t hold the target
          - Repeat with what’s left
        explanation: It only works on sorted data, which is one reason why computers spend so much time sorting.
      - read: How many for 32,000 items?
        chart:
          style: bar
          title: Most checks that binary search needs
          unit: checks
          points:
            - { label: '1,000 items', value: 10 }
            - { label: '2,000 items', value: 11 }
            - { label: '4,000 items', value: 12 }
            - { label: '8,000 items', value: 13 }
        correct: '15'
        incorrect:
          - '52'
          - '26'
        explanation: Doubling the data adds just one check. Looking at every item could take 32,000.
      - sort: Pick the right structure for each job.
        groups:
          Queue (first in, first out):
            - Claims waiting to be handled
            - Jobs sent to a printer
          Stack (last in, first out):
            - The undo button
            - A browser’s back button
        explanation: Choosing how to organise data is often the biggest decision in a program.
      - write: Explain binary search to someone who has never coded.
        model_answer: It’s like finding a word in a dictionary. Open it in the middle, see if your word comes before or after, and ignore the other half. Keep going until you land on it.
        criteria:
          - An everyday comparison
          - The idea of halving
          - Makes clear that it’s sorted
    ending: A better idea beat a faster computer. Tomorrow, we go online.
  - title: Networks and secrets
    art: locked_with_key
    steps:
      - scene: Once Findr is on the internet, its messages pass through computers that we don’t own. We have to design as if someone is listening.
      - order: What happens when you open a web page?
        items:
          - Your phone looks up the server’s address
          - It sends a request in packets
          - Routers pass the packets along
          - The server sends the page back
        explanation: The look-up system is called DNS. The whole trip usually takes less than a second.
      - read: What does it say?
        document:
          title: An intercepted message
          lines:
            - 'Method: each letter is moved 1 along the alphabet'
            - 'Message: DPBU'
        correct: COAT
        incorrect:
          - BOOT
          - CASE
        explanation: This Caesar cipher has only 25 useful keys, so it’s cracked instantly. Modern keys have more possibilities than any computer could try.
      - choice: How should Findr store passwords?
        best:
          text: As salted hashes, using a trusted library
          outcome: Even if the database is stolen, the passwords can’t simply be read.
        fair:
          text: Encrypted, with the key on the same server
          outcome: It’s better than nothing, but a thief who gets one gets both.
        poor:
          text: In a file with a boring name
          outcome: It’s found in seconds, and many students use the same password elsewhere.
      - sort: What does a lost property app really need to know?
        groups:
          Collect:
            - What was lost
            - Which school
          Don’t collect:
            - Home address
            - Live location
            - Date of birth
        explanation: Data that you never collect can’t leak. UK data protection law says to take only what you need.
    ending: Findr is online and guarded. Tomorrow it learns to see.
  - title: Teach the machine
    art: robot
    steps:
      - scene: 'Last feature: take a photo, and Findr names the object. Nobody can write rules for every coat, so we’ll let a program learn from examples. That’s machine learning.'
      - order: Build the model.
        items:
          - Collect and label photos
          - Set some aside for testing
          - Train on the rest
          - Measure it on the unseen photos
        explanation: Testing on photos that it trained on would be like setting an exam after handing out the answers.
      - read: You trained on 900 coats and 6 hearing aids. What is the best fix?
        chart:
          style: bar
          title: Photos named correctly
          unit: '%'
          points:
            - { label: Coats, value: 96 }
            - { label: Bottles, value: 94 }
            - { label: Bags, value: 91 }
            - { label: Hearing aids, value: 22 }
        correct: Collect more hearing aid photos
        incorrect:
          - Train for longer on the same photos
          - Report only the average score
        explanation: A model is only as good as its examples. A high average can hide a failure for the people who need it most.
      - read: The model is 0.7 confident. What happens?
        document:
          title: match.py
          is_code: true
          lines:
            - 'if confidence >= 0.9:'
            - '    notify_owner()'
            - 'elif confidence >= 0.5:'
            - '    ask_office_to_check()'
            - 'else:'
            - '    add_to_list()'
        correct: The office is asked to check
        incorrect:
          - The owner is notified
          - It goes on the list and the office checks
        explanation: Only the first true branch runs. Handing unsure cases to a person is good design.
      - choice: The head asks you to add face recognition, to catch whoever drops things.
        best:
          text: Explain the risks and suggest name labels
          outcome: She hadn’t thought about privacy or false matches. Labels solve most of it.
        fair:
          text: Say that there isn’t time this term
          outcome: The idea comes back next term, with nobody having questioned it.
        poor:
          text: Build it, because it’s an interesting challenge
          outcome: It accuses the wrong student, and nobody had agreed to be scanned.
      - write: Write the launch message. Say what Findr does, and be honest about a limit.
        model_answer: Lost something? Findr searches everything handed in at school in a second. It guesses objects from photos and sometimes gets them wrong, so ask the office if yours doesn’t appear. It never tracks where you are.
        criteria:
          - The benefit
          - One limit
          - Something about privacy
    ending: Findr launches, and returns 212 coats, 87 bottles and one tuba.
